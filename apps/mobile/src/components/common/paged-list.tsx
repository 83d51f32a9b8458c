import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { LongList } from '@/components/ui/long-list';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<unknown>;
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
}

function Gap() {
  return <View className="h-3" />;
}

/** Cards that fill a `Screen` with `scroll={false}`, and a button for the next page. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { query, items, renderItem, header } = props;
  const { t } = useTranslation();
  const more = (
    <View className="gap-2 pt-3">
      <FieldError message={query.isFetchNextPageError ? query.error.message : undefined} />
      <Button
        variant="outline"
        label={t('actions.show_more')}
        busy={query.isFetchingNextPage}
        onPress={() => void query.fetchNextPage()}
      />
    </View>
  );
  return (
    <LongList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header}
      ListFooterComponent={query.hasNextPage ? more : null}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: 16 }}
      tabIndex={0}
    />
  );
}
