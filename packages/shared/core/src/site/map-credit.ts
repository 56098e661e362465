/** Required by the ODbL wherever context buildings appear, exports included. */
export const MAP_CREDIT = '© OpenStreetMap contributors';
export const MAP_CREDIT_URL = 'https://www.openstreetmap.org/copyright';
