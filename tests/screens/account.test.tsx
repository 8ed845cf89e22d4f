import { screen } from '@testing-library/react-native';
import { buildAccount } from '../../dev/api/fixtures/account';
import { buildInvitePreview, buildMember, OWNER_MEMBER } from '../../dev/api/fixtures/team';
import { fillFields, pressControl, waitForRequest } from '../support/actions';
import { api, renderApp } from '../support/renderApp';

async function submitDeletion() {
  await fillFields({ Password: 'correct horse' });
  await pressControl('Delete account');
}

it('clears the name when its field is emptied', async () => {
  renderApp('/account/name');

  await fillFields({ 'Your name (optional)': ' ' });
  await pressControl('Save changes');

  expect((await waitForRequest('updateAccount')).body).toEqual({ name: null });
});

it('sends both passwords untrimmed', async () => {
  renderApp('/account/password');

  await fillFields({ 'Current password': 'correct horse', 'New password': ' battery staple ' });
  await pressControl('Change password');

  expect((await waitForRequest('changePassword')).body).toEqual({
    current_password: 'correct horse',
    new_password: ' battery staple ',
  });
});

it('renames the company', async () => {
  renderApp('/company/name');

  await fillFields({ 'Company name': 'Sunda Towage' });
  await pressControl('Save changes');

  expect((await waitForRequest('updateCompany')).body).toEqual({ name: 'Sunda Towage' });
});

describe('account deletion', () => {
  it.each(['viewer', 'owner'])('signs out role %s when another owner remains', async (role) => {
    api.responses.getAccount = buildAccount({ role });
    api.responses.getTeam = {
      members: [OWNER_MEMBER, buildMember({ role: 'owner' })],
      invites: [],
    };
    renderApp('/account/delete');

    await submitDeletion();

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('sends the last owner to Team', async () => {
    renderApp('/account/delete');

    await pressControl('Open Team');

    expect(await screen.findByText('Chief engineer')).toBeOnTheScreen();
  });

  it('sends no delete_company until the sole member confirms', async () => {
    api.responses.getTeam = { members: [OWNER_MEMBER], invites: [] };
    api.failOperation('deleteAccount', { status: 409, code: 'company_deletion_unconfirmed' });
    renderApp('/account/delete');

    await submitDeletion();

    await screen.findByText('Delete Selat Marine too?');
    expect(api.listRequests('deleteAccount').map(({ body }) => body)).toEqual([
      { password: 'correct horse' },
    ]);
  });
});

describe('a user without a company', () => {
  beforeEach(async () => {
    api.responses.getAccount = buildAccount({ role: null, company: null });
    renderApp();
    await screen.findByText('You’re not in a company');
  });

  function assignCompanyOnRequest(operationId) {
    api.handlers[operationId] = (_request, response) => {
      api.responses.getAccount = buildAccount();
      response.json(api.responses[operationId]);
    };
  }

  it('reaches Fleet by creating one', async () => {
    assignCompanyOnRequest('createCompany');

    await pressControl('Create a company');
    await fillFields({ 'Company name': 'Selat Marine' });
    await pressControl('Create company');

    expect(await screen.findByText('Sea Tern')).toBeOnTheScreen();
  });

  it('reaches Fleet by accepting an invitation', async () => {
    assignCompanyOnRequest('acceptInvite');
    api.responses.previewInvite = buildInvitePreview({ has_account: true });

    await pressControl('I have an invitation');
    await fillFields({ 'Invitation code or link': '7K2M-9QXD-4TVB-H8CN' });
    await pressControl('Continue');
    await fillFields({ Password: 'correct horse' });
    await pressControl('Join company');

    expect(await screen.findByText('Sea Tern')).toBeOnTheScreen();
  });

  it('can delete the account', async () => {
    await pressControl('Delete account');

    await submitDeletion();

    expect(await screen.findByText('Account deleted')).toBeOnTheScreen();
  });
});
