import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { TextInputComponent } from './text-field';

/** Tells the sheet to rise above the keyboard. */
export const SheetInput = BottomSheetTextInput as TextInputComponent;
