export const DEMO_PASSWORD = "wayflag-demo";

export const DEMO_TRAVELLER = {
  email: "demo@example.com",
  displayName: "Demo One",
  bio: "A demo account. Slow trains and early light.",
};

export const DEMO_MODERATOR = {
  email: "moderator@example.com",
  displayName: "Demo Moderator",
  bio: "A demo account that sees the reports.",
};

export const DEMO_MEMBERS = [
  DEMO_TRAVELLER,
  { email: "demo2@example.com", displayName: "Demo Two", bio: "A demo account. Deserts, mostly." },
  {
    email: "demo3@example.com",
    displayName: "Demo Three",
    bio: "A demo account. Never far from the sea.",
  },
  {
    email: "demo4@example.com",
    displayName: "Demo Four",
    bio: "A demo account. Cities after dark.",
  },
  DEMO_MODERATOR,
];
