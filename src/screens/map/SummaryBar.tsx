import { Pressable, View } from 'react-native';

import AppText from '@/components/base/AppText';
import Icon from '@/components/base/Icon';
import { useQuery } from '@/hooks/useQuery';
import { countOffMap } from '@/services/mapService';
import { openPanel, useMapStore } from '@/stores/mapStore';
import { t } from '@/translations/i18n';

import SheetGrip from './SheetGrip';
import { useNearbyCounts } from './useNearbyCounts';

const openHere = (): void => openPanel({ kind: 'here', scope: { kind: 'view' } });

/** The closed "Here" sheet: one line that sums up the view. */
const SummaryBar = () => {
  const { camera, size, filter } = useMapStore();
  const counts = useNearbyCounts({ kind: 'view', viewport: { camera, size } });
  const offMap = useQuery(countOffMap, filter).data ?? 0;

  return (
    <SheetGrip onPullUp={openHere}>
      <View className="flex-row items-center gap-2 pr-4">
        <Pressable role="button" onPress={openHere} className="flex-1 py-3 pl-4 active:opacity-50">
          <View className="flex-row items-center gap-1">
            <AppText variant="title" role="none">
              {t('here.title')}
            </AppText>
            <Icon name="chevron-up" size={24} />
          </View>
          <AppText variant="detail" className="min-h-5">
            {counts}
          </AppText>
        </Pressable>
        {offMap > 0 && (
          <Pressable
            role="button"
            onPress={() => openPanel({ kind: 'offMap' })}
            className="min-h-11 w-24 justify-center rounded-xl bg-card px-2 py-1 active:opacity-50"
          >
            <AppText
              variant="strong"
              className="text-center"
              style={{ fontSize: 13, lineHeight: 16 }}
            >
              {t('map.offMap', { count: offMap })}
            </AppText>
          </Pressable>
        )}
      </View>
    </SheetGrip>
  );
};

export default SummaryBar;
