import { useAppNavigation } from '@/navigation/hooks';
import { getSelectedYear, useAppStore } from '@/store/hooks';

/** Passes the year only when it is not the selected one, so the screen otherwise keeps its year selector. */
export function useOpenQuarterlies(): (year: number) => void {
  const store = useAppStore();
  const navigation = useAppNavigation();
  return (year) =>
    navigation.navigate('Quarterlies', year === getSelectedYear(store.getState()) ? undefined : { year });
}
