import {renderAsync, screen} from '@testing-library/react-native';
import {Text, View} from 'react-native';

import {CardList} from '../../src/components/CardList';

function NameList({names}: {names: string[]}) {
  return <CardList data={names} renderItem={({item}) => <Text>{item}</Text>} />;
}

it('ignores a layout event that arrives after its row was removed', async () => {
  await renderAsync(<NameList names={['First', 'Second']} />);
  const {onLayout} = screen.UNSAFE_getAllByType(View).find(view => view.props.index === 1)!.props;

  await screen.rerenderAsync(<NameList names={['First']} />);

  expect(() => onLayout({nativeEvent: {layout: {width: 100, height: 120}}})).not.toThrow();
});
