@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  -webkit-font-smoothing: antialiased;
}

/*
 * A covered screen keeps its layout, as on a phone. With the navigator's `display: none`, FlashList
 * measures every row as 0 px high and mounts all of them.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}
