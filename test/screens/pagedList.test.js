import { render, screen } from '@testing-library/react-native';
import { PagedList, Text } from '../../src/components';
import '../../src/i18n';

function createList(ids) {
  const query = { status: 'ready', data: ids.map((id) => ({ id })) };
  return <PagedList query={query} renderItem={({ item }) => <Text>{item.id}</Text>} />;
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('a list ignores the layout event of a row that it no longer has', () => {
  render(createList(['Amara', 'Bjørn']));
  const handleLayout = findLayoutHandler(screen.getByText('Bjørn'));

  screen.rerender(createList(['Amara']));

  expect(() => handleLayout({ nativeEvent: { layout: { width: 390, height: 56 } } })).not.toThrow();
});
