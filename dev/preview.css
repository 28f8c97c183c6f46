/* A phone draws no focus ring inside a text field and no scrollbar gutter. */
input:focus,
textarea:focus {
  outline: none;
}

* {
  scrollbar-width: none;
}
