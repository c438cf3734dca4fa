import type { IconName } from '@/src/components/ui/Icon';
import type { SignInMethod } from '@/src/domain/account';

export const METHOD_ICONS: Record<SignInMethod, IconName> = {
  phone: 'cellphone',
  email: 'email-outline',
};
