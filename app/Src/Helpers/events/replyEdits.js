// Each takes a reply and gives the next one, so that quick taps build on one another.

export const declining = () => ({ status: 'declined' });

export const attending = (dietaryNeeds) => (reply) =>
  reply.status === 'attending' ? reply : { status: 'attending', dietaryNeeds };

export const withMeal = (choices) => (reply) => ({ ...reply, ...choices });

export const withGuest = (guest) => (reply) => ({
  ...reply,
  guests: reply.guests.some(({ id }) => id === guest.id)
    ? reply.guests.map((other) => (other.id === guest.id ? guest : other))
    : [...reply.guests, guest],
});

export const withoutGuest = (guestId) => (reply) => ({
  ...reply,
  guests: reply.guests.filter(({ id }) => id !== guestId),
});
