import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { type SheetProps, sheetStyles, useScrollReset } from './shared';

export function Sheet({ heights, scrollKey, children }: SheetProps): ReactElement {
  const scroller = useScrollReset<BottomSheetScrollViewMethods>(scrollKey);
  return (
    <BottomSheet
      index={1}
      snapPoints={heights}
      enableDynamicSizing={false}
      // As one accessible element it would hide its buttons from VoiceOver.
      accessible={false}
      backgroundStyle={sheetStyles.sheet}
      handleIndicatorStyle={sheetStyles.handle}
    >
      <BottomSheetScrollView ref={scroller} contentContainerStyle={sheetStyles.content}>
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
