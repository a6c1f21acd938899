interface SampleConversation {
  city: string;
  timeZone: string;
  /** Oldest first. */
  messages: [authorIndex: number, text: string][];
}

export const SAMPLE_CONVERSATIONS: SampleConversation[] = [
  {
    city: "denver-den",
    timeZone: "America/Denver",
    messages: [
      [0, "Just got in. Anyone up for dinner?"],
      [1, "Two of us are. Is Juniper Noodle Bar still good?"],
      [2, "Went last week and it was great. Ten minutes on foot."],
      [0, "Sold. Meet there at 18:30?"],
      [1, "See you there. Bring a jacket, it cools off fast."],
    ],
  },
  {
    city: "san-diego-san",
    timeZone: "America/Los_Angeles",
    messages: [
      [3, "Running the harbor path at 7 if anyone wants an easy five miles."],
      [4, "I'm in, if we finish at Forno Piccolino."],
      [3, "That was always the plan."],
    ],
  },
  {
    city: "tokyo-hnd",
    timeZone: "Asia/Tokyo",
    messages: [
      [2, "First time here. Do I need cash for the trains?"],
      [4, "No, add a transit card to your phone. Keep some coins for the bathhouse."],
      [1, "We're heading to Kamata for gyoza later. Everyone's welcome."],
      [2, "Count me in, if I'm still awake."],
    ],
  },
];
