export const RELEASE_SETTINGS = { CABLETOW_LOOKUP_URL: 'https://lodges.example.org' };
