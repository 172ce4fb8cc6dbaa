import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/dimensions';

/** Six tiles a row. */
export const pickerStyles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACE.sm,
    justifyContent: 'space-between',
  },
  tile: { width: '15%' },
});
