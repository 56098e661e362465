import type { GeoOrigin } from '@basswood/core/records';
import { formatGeoOrigin } from '@basswood/core/site';
import { formatCount } from '@basswood/core/units';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { ErrorText } from '~/components/ErrorText';
import { ListRow } from '~/components/ListRow';
import { Text } from '~/components/Text';
import { PanelSection } from '~/features/editor/panel/Panel';
import { trpc } from '~/lib/api';
import { getErrorMessage } from '~/lib/errors';

export function DistrictList({ onSelect }: { onSelect(origin: GeoOrigin): void }): ReactElement {
  const { data: districts, error, isFetching, refetch } = useQuery(trpc.map.listDistricts.queryOptions());
  return (
    <PanelSection title="Districts with buildings">
      {!districts && !error && <Text variant="caption">Loading districts…</Text>}
      {!districts && error && (
        <>
          <ErrorText message={getErrorMessage(error)} />
          <Button label="Try again" size="compact" isLoading={isFetching} onPress={() => void refetch()} />
        </>
      )}
      {districts && (
        <View className="-my-2">
          {districts.map(({ id, name, lat, lon, buildingCount }) => (
            <ListRow
              key={id}
              icon="city-variant-outline"
              title={name}
              subtitle={`${formatGeoOrigin({ lat, lon })} · ${formatCount(buildingCount, 'building')}`}
              hasChevron
              onPress={() => onSelect({ lat, lon })}
            />
          ))}
        </View>
      )}
    </PanelSection>
  );
}
