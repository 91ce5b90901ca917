/* react-icons writes its `size` as pixels. In rem an icon grows with the text beside it. */
:where(.cf-icon[width="14"]) {
  width: 0.875rem;
  height: 0.875rem;
}

:where(.cf-icon[width="16"]) {
  width: 1rem;
  height: 1rem;
}

:where(.cf-icon[width="18"]) {
  width: 1.125rem;
  height: 1.125rem;
}

:where(.cf-icon[width="20"]) {
  width: 1.25rem;
  height: 1.25rem;
}
