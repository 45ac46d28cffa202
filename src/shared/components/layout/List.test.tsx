import {render, screen} from '@testing-library/react-native';
import {List, Text} from '..';

test.each([
  ['No projects yet', {}],
  ['Nothing matches', {isFiltered: true}],
  ['Loading…', {isLoading: true, isFiltered: true}],
  ['MS-001', {isLoading: true, items: [{id: 'MS-001'}]}],
])('shows only "%s" given %j', (text, props) => {
  render(
    <List
      items={[]}
      renderItem={({id}) => <Text>{id}</Text>}
      empty={{icon: 'ferry', title: 'No projects yet'}}
      {...props}
    />,
  );
  expect(screen.getByText(/No projects|Nothing|Loading|MS-/)).toHaveTextContent(text);
});
