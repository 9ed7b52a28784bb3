/** The printed colours of the atlas. Lettering keeps a contrast of 4.5 on every land colour. */
export const mapColors = {
  water: "#C4E0EE",
  shore: "#8FBFD9",
  abroad: "#E4E3DC",
  land: "#EFECE0",
  /** Neighbouring states of the route take turns. */
  routeStates: ["#FCF6DC", "#E9F2D8", "#FCEADB"],
  paper: "#FBF8EC",
  grid: "#E7E1CB",
  county: "#DAD2B8",
  border: "#8D7F8F",
  borderBand: "#DCCFDD",
  builtUp: "#F6DFA6",
  stateName: "#6F6070",
  townName: "#3A3833",
  guided: "#1B66D6",
  guidedEdge: "#0B2F6B",
} as const;
