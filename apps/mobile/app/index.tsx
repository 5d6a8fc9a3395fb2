import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

export default function Home(): ReactElement {
  return <Redirect href="/scan" />;
}
