import { FlatList } from 'react-native';

/** A virtualized list that renders one screenful at first and keeps a few screens mounted. */
export default function List(listProps) {
  return (
    <FlatList
      initialNumToRender={12}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
