@import 'leaflet/dist/leaflet.css';

html,
body,
#map {
  height: 100%;
  margin: 0;
}
#map {
  font-family: system-ui, sans-serif;
  background: var(--water);
}
#map .leaflet-bar a {
  width: 44px;
  height: 44px;
  line-height: 44px;
}
#map .leaflet-bar a,
#map .leaflet-control-attribution,
#map .leaflet-control-scale-line {
  color: var(--text);
  background: var(--card);
  text-shadow: none;
}
#map .leaflet-control-attribution {
  font-size: 10px;
}

.place span {
  position: absolute;
  transform: translate(-50%, -50%);
  white-space: nowrap;
  color: var(--secondaryText);
  text-shadow:
    0 0 2px var(--card),
    0 0 2px var(--card),
    0 0 2px var(--card);
}
.place.major span {
  font-size: 15px;
  font-weight: 600;
  color: var(--text);
}

.pin::before {
  content: '';
  position: absolute;
  inset: 10px 8px 6px;
  border: 2px solid var(--card);
  border-radius: 50% 50% 50% 0;
  background: radial-gradient(var(--card) 4px, var(--pin, var(--primary)) 5px);
  box-shadow: 0 1px 4px rgb(0 0 0 / 35%);
  transform: rotate(-45deg);
}
.pin.selected::before {
  --pin: var(--error);
  transform: translateY(-5px) rotate(-45deg) scale(1.25);
}
