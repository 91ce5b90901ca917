@media (width < 36em) {
  .row > * {
    flex-grow: 1;
  }
}
