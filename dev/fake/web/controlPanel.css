.control-panel {
  position: fixed;
  bottom: 140px;
  left: 0;
  z-index: 10000;
  display: flex;
  flex-direction: row-reverse;
  align-items: flex-end;
  color-scheme: dark;
  font:
    13px/1.4 system-ui,
    sans-serif;
}

.control-panel > * {
  background: #2c2c2e;
  color: #fff;
}

.control-panel > button {
  padding: 10px 3px;
  border: 0;
  border-radius: 0 6px 6px 0;
  font-size: 11px;
  writing-mode: vertical-rl;
  cursor: pointer;
}

.control-panel > div {
  width: 210px;
  padding: 12px;
  border-top-right-radius: 10px;
  overflow-wrap: anywhere;
}

.control-panel label {
  display: grid;
  grid-template-columns: 1fr 120px;
  align-items: center;
  margin-bottom: 6px;
}

.control-panel select {
  height: 30px;
}

.control-panel p {
  margin: 10px 0 0;
}

.control-panel output {
  display: block;
  font-size: 24px;
  font-weight: 700;
  letter-spacing: 0.12em;
  user-select: all;
}
