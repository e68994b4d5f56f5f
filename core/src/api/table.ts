import { ACCOUNT_ENDPOINTS } from './accounts';
import { BAG_ENDPOINTS } from './bag';
import { CHECKOUT_ENDPOINTS } from './checkout';
import { DISPUTE_ENDPOINTS } from './disputes';
import { HAND_OFF_ENDPOINTS } from './hand-offs';
import { LISTING_ENDPOINTS } from './listings';
import { NOTICE_ENDPOINTS } from './notices';
import { OFFER_ENDPOINTS } from './offers';
import { ORDER_ENDPOINTS } from './orders';
import { PAYPAL_ENDPOINTS } from './paypal';
import { REPORT_ENDPOINTS } from './reports';
import { REWARD_ENDPOINTS } from './rewards';
import { SAVED_ENDPOINTS } from './saved';
import { SEARCH_ENDPOINTS } from './search';
import { SERVICE_ENDPOINTS } from './service';
import { STUDENT_ENDPOINTS } from './students';

/** The whole API. The handlers, OpenAPI and the app's client derive from it; the app imports only its types. */
export const ENDPOINTS = {
  ...ACCOUNT_ENDPOINTS,
  ...BAG_ENDPOINTS,
  ...CHECKOUT_ENDPOINTS,
  ...DISPUTE_ENDPOINTS,
  ...HAND_OFF_ENDPOINTS,
  ...LISTING_ENDPOINTS,
  ...NOTICE_ENDPOINTS,
  ...OFFER_ENDPOINTS,
  ...ORDER_ENDPOINTS,
  ...PAYPAL_ENDPOINTS,
  ...REPORT_ENDPOINTS,
  ...REWARD_ENDPOINTS,
  ...SAVED_ENDPOINTS,
  ...SEARCH_ENDPOINTS,
  ...SERVICE_ENDPOINTS,
  ...STUDENT_ENDPOINTS,
};
