import type { Settings } from '../../settings';
import { KEPT_DAYS } from '../media/retention';
import { plainPage } from './plain-page';
import { DELETION_NOTICE_DAYS, SESSION_DAYS } from './sessions';

export function privacyPage({ PHOTO_QUOTA_MB, SENTRY_DSN }: Settings): Response {
  const crashReports = SENTRY_DSN
    ? ' When the server fails, the error alone goes to Sentry, without your address, words or photos.'
    : '';
  return plainPage(
    'Privacy',
    `<p>Your data stays with whoever runs this server. The app has no advertising or tracking.${crashReports}</p>
<h2>What is kept, and for how long</h2>
<ul>
<li>Your address, settings, collection, scan history, grades, vendor records, posts and tickets:
until you delete them or your account.</li>
<li>The photo of a scan: ${KEPT_DAYS.scan} days, or less once your photos fill ${PHOTO_QUOTA_MB} MB.
A photo that you report stays with its ticket.</li>
<li>A photo that you uploaded and never attached: ${KEPT_DAYS.upload} days. Every photo loses its
location and camera details on arrival.</li>
<li>A sign-in: ${SESSION_DAYS} days after its last use.</li>
<li>The replies to your changes, so that one sent twice counts once: 90 days.</li>
<li>Keyed hashes of your e-mail and network addresses, to limit abuse: up to 30 days.</li>
</ul>
<h2>Who sees it</h2>
<p>Other users see your display name, posts and comments. Support agents see your address, your plan,
your tickets and what those report.</p>
<h2>Deleting your account</h2>
<p>More, then Delete account. Your records and photos are erased within minutes, and later backups
hold nothing of them. Earlier backups last as long as the operator keeps them. What remains:</p>
<ul>
<li>Reports that you made about posts and that are still open, without your address or words.</li>
<li>If you were suspended, a keyed hash of your address, so that the suspension holds.</li>
<li>For ${DELETION_NOTICE_DAYS} days, a hash of each sign-in, so that your other devices erase their copies.</li>
<li>If you were a support agent, your address in the audit trail.</li>
</ul>`,
  );
}
