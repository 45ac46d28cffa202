export const Shadows = {
  card: {boxShadow: '0 1px 4px rgba(4, 20, 32, 0.1)'},
  floating: {boxShadow: '0 6px 24px rgba(4, 20, 32, 0.24)'},
};
