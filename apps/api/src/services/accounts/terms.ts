import type { Settings } from '../../settings';
import { plainPage } from './plain-page';

const TERMS = `<h2>Price and renewal</h2>
<p>Free has no charge and no end. Collector and Pro run for one month at the price shown in Plans,
and renew each month until you cancel.</p>
<h2>Starting and cancelling</h2>
<p>The app takes no payment. A support agent starts, changes or cancels your plan and arranges
payment with you: open a ticket in More, under Support. On a demo server every plan is free of charge
and lasts only as long as the demo.</p>
<h2>When a plan ends</h2>
<p>Your account returns to Free. Your collection and vendor records are kept.</p>
<h2>Estimates</h2>
<p>Prices, predictions and photo grades are estimates. They are not offers, financial advice or
professional certification.</p>`;

export function termsPage({ TERMS_URL }: Settings): Response {
  return TERMS_URL ? Response.redirect(TERMS_URL) : plainPage('Subscription terms', TERMS);
}
