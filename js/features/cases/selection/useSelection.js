import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useLayoutEffect, useMemo, useState} from 'react';
import {BackHandler} from 'react-native';
import {toggleItem} from '../../../domain/collections';
import {useServices} from '../../../state/services';

/**
 * Returns `{selectedIds, setSelectedIds, toggleCase}`. `selectedIds` is a Set, or null while no selection is active.
 * During a selection, its actions replace the tab bar, and Android's Back ends it.
 */
export function useSelection(navigation) {
  const {clientType, haptics} = useServices();
  const [selectedIds, setSelectedIds] = useState(null);
  const isSelecting = selectedIds !== null;

  const toggleCase = useCallback(
    (caseId) => {
      haptics.playEffect('selection');
      setSelectedIds((previousIds) => new Set(toggleItem([...(previousIds ?? [])], caseId)));
    },
    [haptics],
  );

  useLayoutEffect(() => {
    if (!isSelecting) {
      return undefined;
    }
    navigation.setOptions({tabBarStyle: {display: 'none'}});
    return () => navigation.setOptions({tabBarStyle: undefined});
  }, [navigation, isSelecting]);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || clientType === 'web') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting, clientType]),
  );

  return useMemo(() => ({selectedIds, setSelectedIds, toggleCase}), [selectedIds, toggleCase]);
}

const mapIndexesById = (cases) => new Map(cases.map(({id}, index) => [id, index]));

/** Returns the selected `cases` in their order, or null without a selection. A tap does not read the whole log. */
export function useSelectedCases(cases, selectedIds) {
  const isSelecting = selectedIds !== null;
  const indexesById = useMemo(() => (isSelecting ? mapIndexesById(cases) : null), [cases, isSelecting]);
  if (!isSelecting) {
    return null;
  }
  const indexes = Array.from(selectedIds, (id) => indexesById.get(id)).filter((index) => index !== undefined);
  return indexes.sort((first, second) => first - second).map((index) => cases[index]);
}
