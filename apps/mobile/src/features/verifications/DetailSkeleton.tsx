import { View } from 'react-native';

import { RowGroup, Skeleton } from '@/components';

const ROW_COUNT = 6;

export function DetailSkeleton() {
  return (
    <Skeleton>
      <View className="mb-4 flex-row items-center gap-4">
        <View className="h-[90px] w-[72px] rounded-tile bg-surfaceMuted" />
        <View className="flex-1 gap-3">
          <View className="h-5 w-3/4 rounded-control bg-surfaceMuted" />
          <View className="h-3.5 w-1/2 rounded-control bg-surfaceMuted" />
        </View>
      </View>
      <RowGroup>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} className="flex-row justify-between p-4">
            <View className="h-3.5 w-1/4 rounded-control bg-surfaceMuted" />
            <View className="h-3.5 w-1/3 rounded-control bg-surfaceMuted" />
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}
