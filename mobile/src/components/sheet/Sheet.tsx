import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { type SheetProps, sheetStyles } from './shared';

export function Sheet({ heights, scrollKey, children }: SheetProps): ReactElement {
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
      <BottomSheetScrollView key={scrollKey} contentContainerStyle={sheetStyles.content}>
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
