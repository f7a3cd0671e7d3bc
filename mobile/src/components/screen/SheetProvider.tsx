import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, type Dispatch, type PropsWithChildren, type SetStateAction, useEffect, useState } from 'react';
import { useRequiredContext } from '../../context/useRequiredContext';
import { Column } from '../base/Layout';

const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Draws sheets above `children`, and hides `children` from screen readers while a sheet is open. */
export function SheetProvider({ children }: PropsWithChildren): React.JSX.Element {
  const [sheetCount, setSheetCount] = useState(0);

  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        {/* `aria-modal` on the sheet would work only on iOS. A flattened view would change the screens' native parent. */}
        <Column collapsable={false} aria-hidden={sheetCount > 0} isFlexible>
          {children}
        </Column>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

/** Counts the calling component as an open sheet for as long as it is mounted. */
export function useSheetRegistration(): void {
  const setSheetCount = useRequiredContext(SetSheetCountContext, 'SheetProvider');

  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}
