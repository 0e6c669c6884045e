export const patterns = {
  title: 'Patterns',
  category: 'Category',
  drills: 'Drills',
  footwork: 'Footwork',
  cardLabel: '%{title}. %{description}',
  use: 'Use this pattern',
};
