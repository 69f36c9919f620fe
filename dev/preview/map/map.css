.map {
  position: absolute;
  inset: 0;
  overflow: clip;
  cursor: grab;
  touch-action: none;
  user-select: none;
}

.map path {
  fill-rule: evenodd;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}

.map button {
  position: absolute;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  transform: translate(-50%, -50%);
}
