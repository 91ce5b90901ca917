/* In a narrow window a toast spans the buttons at the foot of a panel or dialog, so it stays above them. */
@media (width < 90em) {
  .toasts[data-position="bottom-center"] {
    bottom: 6rem;
  }
}
