export const NAVY = '#1C467C';
export const GOLD = '#D4AF37';
export const INK = '#1A1D23';
export const PAPER = '#FFFFFF';

export const SIGNALS = {
  success: '#10B981',
  warning: '#F59E0B',
  error: '#DC2626',
  neutral: '#566070',
};

export const DAY = {
  page: '#F8F9FB',
  card: PAPER,
  tint: '#F0F4F9',
  border: '#E5E7EB',
  outline: '#838B98',
  text: INK,
  textSecondary: '#5F6368',
  scrim: 'rgba(15, 20, 25, 0.55)',
};

export const NIGHT = {
  page: '#0F1419',
  card: '#1A212B',
  tint: '#222C39',
  border: '#334052',
  outline: '#6E7C91',
  text: '#F2F4F7',
  textSecondary: '#AEB6C2',
  scrim: 'rgba(0, 0, 0, 0.7)',
};
