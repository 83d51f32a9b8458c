import type { FlashList, FlashListProps } from '@shopify/flash-list';
import { lazy, Suspense, useState } from 'react';

let fetched: typeof FlashList | undefined;

export async function fetchLongList() {
  fetched = (await import('@shopify/flash-list')).FlashList;
  return { default: fetched };
}

const Awaited = lazy(fetchLongList);

/** Imported outright by two screens, FlashList would be part of every page's first load. */
export function LongList(props: FlashListProps<unknown>) {
  // `lazy` holds a list back for 300 ms, even one that has been fetched.
  const [List] = useState(() => fetched ?? Awaited);
  return (
    <Suspense>
      <List {...props} />
    </Suspense>
  );
}
