import type { ComponentProps } from 'react';

import SheetHeader from '@/components/layout/SheetHeader';
import { closePanel } from '@/stores/mapStore';

import SheetGrip from './SheetGrip';

const PanelHeader = (props: Omit<ComponentProps<typeof SheetHeader>, 'onClose'>) => (
  <SheetGrip onPullDown={closePanel}>
    <SheetHeader {...props} onClose={closePanel} />
  </SheetGrip>
);

export default PanelHeader;
