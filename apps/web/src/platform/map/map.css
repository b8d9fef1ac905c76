.map {
  position: absolute;
  inset: 0;
  isolation: isolate;
  font-family: Inter-Regular, system-ui, sans-serif;
  --ol-background-color: var(--card);
  --ol-partial-background-color: var(--card);
  --ol-foreground-color: var(--text);
  --ol-subtle-foreground-color: var(--muted);
}

.map-markers {
  position: absolute;
  inset: 0;
  contain: strict;
}

.map-dots {
  position: absolute;
  z-index: 1;
  width: 100%;
  height: 100%;
  /* Each frame replaces the paths, which would end a touch that began on one. */
  pointer-events: none;
}

.marker {
  position: absolute;
  top: 0;
  left: 0;
  z-index: 2;
  box-sizing: border-box;
  padding: 0;
  border: 1px solid;
  border-radius: 20px;
  background: var(--fill);
  box-shadow: 0 1px 3px rgb(0 0 0 / 28%);
  font-family: Inter-SemiBold, system-ui, sans-serif;
  line-height: 1.15;
  white-space: nowrap;
  user-select: none;
  cursor: pointer;
}

.marker > :is(span, small) {
  display: block;
}

div.marker {
  z-index: 3;
  display: flex;
  justify-content: center;
  pointer-events: none;
}

.marker-cluster {
  border-width: 2px;
}

.marker-selected,
.marker:focus-visible {
  z-index: 4;
  outline-offset: 2px;
}

.marker-origin,
.marker-user {
  border-width: 3px;
}

.marker.marker-user {
  z-index: 5;
  box-shadow: 0 0 0 8px color-mix(in srgb, var(--fill) 22%, transparent);
}

.marker-destination {
  border-width: 0;
  background: none;
  box-shadow: none;
  transform: translateY(-70%);
}

/* A square with three round corners, turned so that the fourth points down. */
.marker-destination::before {
  content: '';
  position: absolute;
  inset: 0;
  border: 3px solid;
  border-radius: 50% 50% 50% 0;
  background: radial-gradient(circle, currentColor 4px, var(--fill) 5px);
  box-shadow: -1px 1px 4px rgb(0 0 0 / 35%);
  rotate: -45deg;
}

.marker-destination > span {
  position: absolute;
  bottom: calc(100% + 4px);
  max-width: 140px;
  padding: 3px 8px;
  overflow: hidden;
  border-radius: 8px;
  background: var(--card);
  box-shadow: 0 1px 3px rgb(0 0 0 / 28%);
  color: var(--text);
  text-overflow: ellipsis;
}

.map .ol-attribution {
  right: auto;
  bottom: calc(var(--bottom-inset) - 24px);
  left: 12px;
  max-width: calc(100% - 80px);
  border-radius: 4px;
  font-size: 9px;
}

.map .ol-attribution ul {
  color: var(--muted);
  font-size: inherit;
  text-align: left;
  text-shadow: none;
}

.map .ol-attribution li:not(:last-child)::after {
  content: ' · ';
}

.map .ol-attribution a {
  text-decoration: underline;
}

.map .ol-zoom {
  inset: 12px 12px auto auto;
  overflow: hidden;
  border-radius: 22px;
  box-shadow: 0 2px 12px rgb(0 0 0 / 16%);
}

.map .ol-zoom button {
  width: 44px;
  height: 44px;
  margin: 0;
  color: var(--text);
  font-size: 22px;
  font-weight: normal;
  cursor: pointer;
}

/* Narrow windows zoom by pinch, wheel or keyboard; the buttons would lie under the search bar. */
@media (width < 768px) {
  .map .ol-zoom {
    display: none;
  }
}
