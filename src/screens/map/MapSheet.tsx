import { View } from 'react-native';

import { closePanel, setCover, useMapStore, type Panel } from '@/stores/mapStore';

import HerePanel from './HerePanel';
import OffMapPanel from './OffMapPanel';
import PinPanel from './PinPanel';
import SpotPanel from './SpotPanel';
import SummaryBar from './SummaryBar';
import { useBackToClose } from './useBackToClose';

const contentOf = (panel: Panel) => {
  switch (panel.kind) {
    case 'summary':
      return <SummaryBar />;
    case 'here':
      return <HerePanel scope={panel.scope} />;
    case 'offMap':
      return <OffMapPanel />;
    case 'pin':
      return <PinPanel key={panel.target.id} target={panel.target} />;
    case 'spot':
      return <SpotPanel spot={panel.point} />;
  }
};

/** The sheet at the foot of the map. The map stays usable above it. */
const MapSheet = () => {
  const panel = useMapStore((map) => map.panel);
  const isList = panel.kind === 'here' || panel.kind === 'offMap';
  useBackToClose(panel.kind === 'summary' ? null : closePanel);
  return (
    <View
      className={`absolute bottom-0 z-20 w-full max-w-lg rounded-t-2xl bg-page shadow-lg ${isList ? 'h-[58%]' : 'max-h-[58%]'}`}
      onLayout={({ nativeEvent: { layout } }) =>
        setCover({ bottom: layout.height, sheetWidth: layout.width })
      }
    >
      {contentOf(panel)}
    </View>
  );
};

export default MapSheet;
