/* A phone draws no focus ring inside a text field and no scrollbar gutter. */
input:focus,
textarea:focus {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* Stands in for maxFontSizeMultiplier, with the limits of AppText. */
body .text-heading {
  font-size: calc(17 / 16 * min(1rem, 16px * 1.7));
  line-height: 1.35;
}

body .text-title {
  font-size: calc(20 / 16 * min(1rem, 16px * 1.5));
  line-height: 1.3;
}

body .text-display {
  font-size: calc(28 / 16 * min(1rem, 16px * 1.3));
  line-height: 1.21;
}

/*
 * A covered screen keeps its layout on a phone. The browser build gives it "display: none", where FlashList measures
 * every row as 0 points tall and so renders them all.
 */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
