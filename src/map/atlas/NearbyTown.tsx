import { useEffect, useState } from 'react';
import { Text } from 'react-native';

import type { Point, Town } from '@/interfaces/geoInterfaces';
import { nearestTown } from '@/services/townService';
import { t } from '@/translations/i18n';

const NearbyTown = ({ point }: { point: Point }) => {
  const [town, setTown] = useState<Town | null>(null);

  useEffect(() => {
    nearestTown(point).then(setTown, console.warn);
  }, [point]);

  if (!town) return null;
  return (
    <Text className="text-sm font-bold text-ink" maxFontSizeMultiplier={1.4}>
      {t('surface.near', { town: town.name })}
    </Text>
  );
};

export default NearbyTown;
