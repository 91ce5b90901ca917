.target {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 7rem;
  border: 1px dashed var(--cf-brand);
  border-radius: var(--mantine-radius-lg);
  background: var(--cf-tinted-background);
  color: var(--cf-brand);
  font-weight: 600;
  cursor: pointer;
}

.target:is(:hover, :active) {
  background: var(--cf-primary-container);
}

.photo {
  display: block;
  width: 100%;
  max-height: 20rem;
  background: var(--cf-neutral-container);
  object-fit: contain;
}

/* The paper is white in both colour schemes. */
.signature {
  display: block;
  width: 100%;
  background: var(--mantine-color-white);
}

canvas.signature {
  cursor: crosshair;
}

.player {
  display: block;
  width: calc(100% - 24px);
  margin: 12px;
}

.recording {
  padding: 14px;
  border: 2px solid var(--cf-brand);
  border-radius: var(--mantine-radius-lg);
  background: var(--cf-tinted-background);
  font-variant-numeric: tabular-nums;
}

.waveform {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: 3px;
  height: 2.5rem;
  margin-bottom: 8px;
  overflow: hidden;
}

.waveform span {
  flex: none;
  width: 3px;
  min-height: 3px;
  border-radius: 2px;
  background: var(--cf-brand);
}

.viewfinder {
  position: relative;
  overflow: hidden;
}

.viewfinder video {
  display: block;
  width: 100%;
  height: 15rem;
  background: var(--mantine-color-black);
  object-fit: cover;
}

.viewfinder::after {
  content: "";
  position: absolute;
  inset: 18% 12%;
  border: 2px solid var(--mantine-color-white);
  border-radius: var(--mantine-radius-md);
  box-shadow: 0 0 0 100vmax color-mix(in srgb, var(--mantine-color-black) 45%, transparent);
}

.pad {
  position: relative;
  border: 2px solid var(--cf-brand);
  border-radius: var(--mantine-radius-lg);
  overflow: hidden;
}

.pad span {
  position: absolute;
  inset: auto 20px 8px;
  padding-top: 4px;
  border-top: 1px solid var(--mantine-color-gray-4);
  color: var(--mantine-color-gray-6);
  font-size: 0.75rem;
  text-align: center;
  pointer-events: none;
}
