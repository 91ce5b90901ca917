.brand {
  display: inline-flex;
  align-items: center;
  gap: 0.15em;
}

.mark {
  width: 1em;
  height: 1em;
  background: currentColor;
  mask: url("/logo.svg") center / contain no-repeat;
}

.wordmark {
  font-family: Pacifico, cursive;
  font-size: 0.68em;
  line-height: 1;
}
