import type { ComponentType } from 'react';

/**
 * One script in the web build: with a script for each, Metro would put all that they share into the first load.
 * Each is required when first asked for, so that a phone does not run them all at start-up.
 */
export const SCREENS = {
  BagScreen: () =>
    (require('@/features/bag/bag-screen') as typeof import('@/features/bag/bag-screen')).BagScreen,
  CheckoutScreen: () =>
    (require('@/features/checkout/checkout-screen') as typeof import('@/features/checkout/checkout-screen'))
      .CheckoutScreen,
  CoursesScreen: () =>
    (require('@/features/courses/courses-screen') as typeof import('@/features/courses/courses-screen'))
      .CoursesScreen,
  DisputeScreen: () =>
    (require('@/features/disputes/dispute-screen') as typeof import('@/features/disputes/dispute-screen'))
      .DisputeScreen,
  MyListingsScreen: () =>
    (
      require('@/features/my-listings/my-listings-screen') as typeof import('@/features/my-listings/my-listings-screen')
    ).MyListingsScreen,
  InboxScreen: () =>
    (require('@/features/notices/inbox-screen') as typeof import('@/features/notices/inbox-screen'))
      .InboxScreen,
  OfferScreen: () =>
    (require('@/features/offers/offer-screen') as typeof import('@/features/offers/offer-screen'))
      .OfferScreen,
  OrderScreen: () =>
    (require('@/features/orders/order-screen') as typeof import('@/features/orders/order-screen'))
      .OrderScreen,
  OrdersScreen: () =>
    (require('@/features/orders/orders-screen') as typeof import('@/features/orders/orders-screen'))
      .OrdersScreen,
  NotificationsScreen: () =>
    (
      require('@/features/profile/notifications-screen') as typeof import('@/features/profile/notifications-screen')
    ).NotificationsScreen,
  PaypalScreen: () =>
    (require('@/features/profile/paypal-screen') as typeof import('@/features/profile/paypal-screen'))
      .PaypalScreen,
  PickupScreen: () =>
    (require('@/features/profile/pickup-screen') as typeof import('@/features/profile/pickup-screen'))
      .PickupScreen,
  ProfileScreen: () =>
    (require('@/features/profile/profile-screen') as typeof import('@/features/profile/profile-screen'))
      .ProfileScreen,
  SafetyScreen: () =>
    (require('@/features/profile/safety-screen') as typeof import('@/features/profile/safety-screen'))
      .SafetyScreen,
  ReportScreen: () =>
    (require('@/features/reports/report-screen') as typeof import('@/features/reports/report-screen'))
      .ReportScreen,
  RewardsScreen: () =>
    (require('@/features/rewards/rewards-screen') as typeof import('@/features/rewards/rewards-screen'))
      .RewardsScreen,
  SavedScreen: () =>
    (require('@/features/saved/saved-screen') as typeof import('@/features/saved/saved-screen')).SavedScreen,
  SearchScreen: () =>
    (require('@/features/search/search-screen') as typeof import('@/features/search/search-screen'))
      .SearchScreen,
  EditScreen: () =>
    (require('@/features/sell/edit-screen') as typeof import('@/features/sell/edit-screen')).EditScreen,
  SellScreen: () =>
    (require('@/features/sell/sell-screen') as typeof import('@/features/sell/sell-screen')).SellScreen,
  CodeScreen: () =>
    (require('@/features/sign-in/code-screen') as typeof import('@/features/sign-in/code-screen')).CodeScreen,
  EmailScreen: () =>
    (require('@/features/sign-in/email-screen') as typeof import('@/features/sign-in/email-screen'))
      .EmailScreen,
  StudentScreen: () =>
    (require('@/features/students/student-screen') as typeof import('@/features/students/student-screen'))
      .StudentScreen,
  NotificationWatchers: () =>
    (require('./notification-watchers') as typeof import('./notification-watchers')).NotificationWatchers,
} satisfies Record<string, () => ComponentType>;
