import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { buildAccount } from '../../dev/api/fixtures/account';
import { buildInvite, buildMember, OWNER_MEMBER } from '../../dev/api/fixtures/team';
import { fillFields, pressControl, waitForRequest } from '../support/actions';
import { api, renderApp } from '../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

describe('invitations', () => {
  async function inviteViewer() {
    renderApp('/team/invite');
    await fillFields({ Email: 'accounts@company.example' });
    await pressControl(/^Viewer/, 'radio');
    await pressControl('Invite');
  }

  it('sends the email and the chosen role', async () => {
    await inviteViewer();

    expect((await waitForRequest('createInvite')).body).toEqual({
      email: 'accounts@company.example',
      role: 'viewer',
    });
  });

  it('shares the link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await inviteViewer();

    await pressControl('Share invitation');

    expect(share).toHaveBeenCalledWith({
      message: expect.stringContaining(
        'https://api.company.example/invite?code=7K2M-9QXD-4TVB-H8CN',
      ),
    });
  });

  it('copies the code', async () => {
    await inviteViewer();

    await pressControl('Copy code');

    expect(setStringAsync).toHaveBeenCalledWith('7K2M-9QXD-4TVB-H8CN');
  });

  it('asks the owner to pass on the code when the server has no email sender', async () => {
    api.responses.getAccount = buildAccount({ is_email_available: false });

    await inviteViewer();

    expect(await screen.findByText(/This server doesn’t send email/)).toBeOnTheScreen();
  });

  it("dates an expired invitation in the company's time zone", async () => {
    const invite = buildInvite({ is_expired: true, expires_at: '2025-02-20T18:00:00.000Z' });
    api.responses.getTeam = { members: [OWNER_MEMBER], invites: [invite] };

    renderApp('/team');

    expect(await screen.findByText('Viewer · expired 21 Feb')).toBeOnTheScreen();
  });
});

describe('members', () => {
  async function demoteToViewer(memberName) {
    renderApp('/team');
    await pressControl(memberName);
    await pressControl(/^Viewer/, 'radio');
    await pressControl('Change role');
  }

  it('changes a role', async () => {
    await demoteToViewer(/Chief engineer/);

    expect(await waitForRequest('changeMemberRole')).toMatchObject({
      params: { user_id: 'user-2' },
      body: { role: 'viewer' },
    });
  });

  it('explains a refused role change', async () => {
    api.failOperation('changeMemberRole', { status: 409, code: 'last_owner' });

    await demoteToViewer(/Chief engineer/);

    expect(await screen.findByText(/A company needs an owner/)).toBeOnTheScreen();
  });

  it('offers the only owner no way to leave', async () => {
    renderApp('/team');

    await pressControl(/\(you\)/);

    await screen.findByText(/You’re the only owner/);
    expect(screen.queryByRole('button', { name: 'Leave the company' })).not.toBeOnTheScreen();
  });

  describe('with a second owner', () => {
    beforeEach(() => {
      api.responses.getTeam = {
        members: [OWNER_MEMBER, buildMember({ role: 'owner' })],
        invites: [],
      };
    });

    it('closes Team for an owner who demotes themselves', async () => {
      await demoteToViewer(/\(you\)/);

      expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
    });

    it('signs out an owner who leaves', async () => {
      renderApp('/team');
      await pressControl(/\(you\)/);

      await pressControl('Leave the company');
      await pressControl('Leave');

      expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    });
  });
});
