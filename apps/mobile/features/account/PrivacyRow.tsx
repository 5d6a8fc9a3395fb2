import { API_PREFIX } from '@tcscan/contracts/endpoint';
import { getPrivacy } from '@tcscan/contracts/system';
import { openBrowserAsync } from 'expo-web-browser';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactElement } from 'react';
import { Row, showError } from '@/components/ui';
import { serverUrl } from '@/lib/server';

export function PrivacyRow(): ReactElement {
  return (
    <Row
      icon={ShieldCheckIcon}
      title="Privacy"
      detail="What is kept, and for how long"
      onPress={() => openBrowserAsync(serverUrl(API_PREFIX + getPrivacy.path)).catch(showError)}
    />
  );
}
