import type { User } from '@repair/contract/accounts';
import { Redirect, useLocalSearchParams, useUnstableGlobalHref } from 'expo-router';
import { useState } from 'react';

import { landingPathOf } from './destinations';

/** One of our own screens, and never another site. */
const OWN_PATH = /^\/[a-z]/;

interface DetourProps {
  to: '/sign-in' | '/onboarding';
  /** Whether to come back afterwards to the screen that was asked for. */
  comeBack: boolean;
}

export function Detour({ to, comeBack }: DetourProps) {
  // The address changes as the redirect happens; the first one is the one to keep.
  const [asked] = useState(useUnstableGlobalHref().replace(process.env.EXPO_BASE_URL ?? '', ''));
  const params = comeBack && OWN_PATH.test(asked) ? { next: asked } : {};
  return <Redirect href={{ pathname: to, params }} />;
}

/** Leaves sign-in or onboarding for whatever is due next. */
export function Onward({ user }: { user: User | null }) {
  const { next } = useLocalSearchParams();
  const params = typeof next === 'string' && OWN_PATH.test(next) ? { next } : {};
  if (!user) return <Redirect href={{ pathname: '/sign-in', params }} />;
  if (!user.onboarded) return <Redirect href={{ pathname: '/onboarding', params }} />;
  return <Redirect href={params.next ?? landingPathOf(user.role)} />;
}
