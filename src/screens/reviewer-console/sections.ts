import type { ComponentType } from 'react';

import type { IconName } from '@/components/ui/icon';
import type { Catalog } from '@/i18n/en';
import type { Schemas } from '@/services/api/types';

import { HistoryScreen } from './history-screen';
import { RefundQueueScreen } from './refund-queue-screen';
import { ReportQueueScreen } from './report-queue-screen';
import { StoreQueueScreen } from './store-queue-screen';
import { VerificationQueueScreen } from './verification-queue-screen';

interface ConsoleSection {
  name: keyof Catalog['review']['sections'];
  icon: IconName;
  selectedIcon: IconName;
  screen: ComponentType;
  getCount?(summary: Schemas['ReviewSummary']): number;
}

/** In the order of the rail. The console opens on the first. */
export const consoleSections: [ConsoleSection, ...ConsoleSection[]] = [
  {
    name: 'identities',
    icon: 'shield-checkmark-outline',
    selectedIcon: 'shield-checkmark',
    screen: VerificationQueueScreen,
    getCount: (summary) => summary.verificationCount,
  },
  {
    name: 'stores',
    icon: 'storefront-outline',
    selectedIcon: 'storefront',
    screen: StoreQueueScreen,
    getCount: (summary) => summary.storeCount,
  },
  {
    name: 'refunds',
    icon: 'receipt-outline',
    selectedIcon: 'receipt',
    screen: RefundQueueScreen,
    getCount: (summary) => summary.refundCount,
  },
  {
    name: 'reports',
    icon: 'flag-outline',
    selectedIcon: 'flag',
    screen: ReportQueueScreen,
    getCount: (summary) => summary.reportCount,
  },
  {
    name: 'history',
    icon: 'time-outline',
    selectedIcon: 'time',
    screen: HistoryScreen,
  },
];
