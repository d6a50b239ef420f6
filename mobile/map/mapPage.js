import { circleMarker, control, divIcon, layerGroup, map as createMap, marker } from 'leaflet';
import { BaseLayer, MAP_COLORS } from './baseLayer';
import { drawPlaceLabels } from './placeLabels';

// The page sends `{ type: 'ready' }` and `{ type: 'select', stationId }`. The app sends its whole state.

const INITIAL_ZOOM = 10;

const map = createMap('map', {
  minZoom: 2,
  maxZoom: 11,
  maxBounds: [
    [-85, -180],
    [85, 180],
  ],
  zoomControl: false,
  fadeAnimation: false,
});
const baseLayer = new BaseLayer({
  noWrap: true,
  attribution: '© OpenStreetMap contributors · GeoNames · Natural Earth',
});
const labelGroup = layerGroup().addTo(map);
const pinGroup = layerGroup().addTo(map);
let state = null;

function sendToApp(message) {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(JSON.stringify(message));
  else window.parent.postMessage(message, '*');
}

function drawPins({ stations, selectedId, position, colors }) {
  pinGroup.clearLayers();
  if (position)
    circleMarker(position, {
      radius: 7,
      color: colors.card,
      fillColor: colors.secondary,
      fillOpacity: 1,
      interactive: false,
    }).addTo(pinGroup);
  for (const station of stations) {
    const className = station.id === selectedId ? 'pin selected' : 'pin';
    const selectStation = () => sendToApp({ type: 'select', stationId: station.id });
    marker(station, {
      title: station.name,
      icon: divIcon({ className, iconSize: [44, 44], iconAnchor: [22, 44] }),
    })
      .on('click keypress', selectStation)
      .addTo(pinGroup);
  }
}

function applyTheme({ isDark, colors }) {
  const mapColors = MAP_COLORS[isDark ? 'dark' : 'light'];
  for (const [name, color] of Object.entries({ ...colors, ...mapColors }))
    document.body.style.setProperty(`--${name}`, color);
  baseLayer.options.colors = mapColors;
  baseLayer.remove().addTo(map);
}

function applyState(nextState) {
  const previous = state;
  state = nextState;
  document.documentElement.lang = state.locale;
  if (!previous) {
    control.zoom(state.zoomTitles).addTo(map);
    control.scale({ position: 'topright', imperial: false }).addTo(map);
  }
  if (state.isDark !== previous?.isDark) applyTheme(state);
  if (state.selectedId !== previous?.selectedId) {
    map.setView(
      state.stations.find(({ id }) => id === state.selectedId),
      Math.max(map.getZoom() ?? 0, INITIAL_ZOOM),
    );
  }
  drawPins(state);
}

map.attributionControl.setPrefix(false);
map.on('moveend', () => drawPlaceLabels(map, labelGroup, state.locale));
window.addEventListener('message', (event) => {
  // In a WebView the page is its own parent.
  if (event.source === window.parent) applyState(event.data);
});
sendToApp({ type: 'ready' });
