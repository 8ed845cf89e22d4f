import { describe, expect, it } from 'vitest';
import { createOwner } from '../support/accounts.js';
import {
  dumpDatabase,
  receiveEmails,
  receiveInviteCode,
  runQueuedJobsWithSmtpDown,
} from '../support/emails.js';
import { createClient } from '../support/server.js';
import { acceptInvite, createInvite } from '../support/team.js';

describe('invite email', () => {
  it.each(['text', 'html'])('names the sender, company and role in its %s part', async (part) => {
    const owner = await createOwner({ name: 'Fleet manager', company_name: 'Sjö Marine' });
    const invite = await createInvite(owner, { role: 'member' });

    const [email] = await receiveEmails(invite.email);

    expect(email[part]).toContain('Fleet manager invited you to join Sjö Marine as an operator.');
  });

  it("states the expiry in the company's time zone", async () => {
    const invite = await createInvite(await createOwner({ time_zone: 'Pacific/Auckland' }));

    const [email] = await receiveEmails(invite.email);

    expect(email.text).toMatch(/expires on 10 March\D+01:00/);
  });

  it('links to the invite page with its code', async () => {
    const invite = await createInvite(await createOwner());
    const code = await receiveInviteCode(invite.email);

    const [email] = await receiveEmails(invite.email);

    expect(email.html).toContain(`href="http://localhost:3000/invite?code=${code}"`);
  });

  it('escapes the company name', async () => {
    const invite = await createInvite(await createOwner({ company_name: '<b>A & B</b>' }));

    const [email] = await receiveEmails(invite.email);

    expect(email.html).toContain('&lt;b&gt;A &amp; B&lt;/b&gt;');
    expect(email.html).not.toContain('<b>');
  });

  it("carries a code whose use also consumes the owner's code", async () => {
    const invite = await createInvite(await createOwner());

    await acceptInvite(await receiveInviteCode(invite.email)).expect(200);

    expect((await acceptInvite(invite.invite_code)).body.code).toBe('invite_accepted');
  });

  it('is retried after an SMTP failure', async () => {
    const invite = await createInvite(await createOwner());
    await runQueuedJobsWithSmtpDown();

    const code = await receiveInviteCode(invite.email);

    expect((await acceptInvite(code)).status).toBe(200);
  });

  it('is not sent for an invite that was revoked while queued', async () => {
    const owner = await createOwner();
    const invite = await createInvite(owner);

    await owner.client.delete(`/team/invites/${invite.id}`).expect(204);

    expect(await receiveEmails(invite.email)).toEqual([]);
  });
});

describe('storage', () => {
  it("does not hold the owner's code while the email is queued", async () => {
    const invite = await createInvite(await createOwner());

    const content = await dumpDatabase();

    expect(content).toContain(`"inviteId":"${invite.id}"`);
    expect(content).not.toContain(invite.invite_code);
  });

  it('does not hold the emailed code', async () => {
    const invite = await createInvite(await createOwner());

    const code = await receiveInviteCode(invite.email);

    expect(await dumpDatabase()).not.toContain(code);
  });
});

describe('invite page', () => {
  const getPage = (code) => createClient().get('/invite').query({ code }).expect(200);

  it('links to the app', async () => {
    const page = await getPage('7K2M-Q9XD-41BT-H0WZ');

    expect(page.text).toContain('href="daytank://accept-invite?code=7K2M-Q9XD-41BT-H0WZ"');
  });

  it('shows the code', async () => {
    expect((await getPage('7K2M-Q9XD-41BT-H0WZ')).text).toContain('>7K2M-Q9XD-41BT-H0WZ</code>');
  });

  it('does not consume the code', async () => {
    const invite = await createInvite(await createOwner());

    await getPage(invite.invite_code);

    expect((await acceptInvite(invite.invite_code)).status).toBe(200);
  });

  it.each([undefined, '7K2M-Q9', '"><script>'])('reports code %s as incomplete', async (code) => {
    expect((await getPage(code)).text).toContain('<h1>This link is incomplete</h1>');
  });
});
