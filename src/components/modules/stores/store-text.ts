import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/config/theme';
import { i18n } from '@/i18n/i18n';
import type {
  DeliveryAddress,
  Store,
  StoreCategory,
  StoreStatus,
} from '@/services/stores/types';

export const CATEGORIES: { value: StoreCategory; icon: IconName }[] = [
  { value: 'food', icon: 'cafe-outline' },
  { value: 'home', icon: 'home-outline' },
  { value: 'fashion', icon: 'shirt-outline' },
  { value: 'beauty', icon: 'sparkles-outline' },
  { value: 'electronics', icon: 'headset-outline' },
  { value: 'services', icon: 'construct-outline' },
  { value: 'other', icon: 'shapes-outline' },
];

export const STORE_STATUS_TONES: Record<StoreStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  suspended: 'danger',
};

export function getCategoryName(category: StoreCategory): string {
  return i18n.t(`stores.categories.${category}`);
}

export function describeStore({ category, productCount }: Store): string {
  return `${getCategoryName(category)} · ${i18n.t('stores.productCount', { count: productCount })}`;
}

export function formatPostalCode(postalCode: string): string {
  return postalCode.replace(/^(\d{5})(\d{3})$/, '$1-$2');
}

export function formatStreet({ street, number }: DeliveryAddress): string {
  return `${street}, ${number}`;
}

export function formatAddress(address: DeliveryAddress): string {
  const { complement, district, city, state, postalCode } = address;
  const streetLine = complement
    ? `${formatStreet(address)}, ${complement}`
    : formatStreet(address);

  return `${streetLine}\n${district}, ${city} – ${state}\n${formatPostalCode(postalCode)}`;
}
