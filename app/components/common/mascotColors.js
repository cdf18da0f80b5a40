export const mascotColors = {
  abdomen: ["#FFF3B8", "#FFCB45", "#FF9F1C"],
  head: ["#A995FF", "#7458F0"],
  wing: ["#E3F7FF", "#7CD4FF"],
  antenna: "#9781FB",
  antennaTip: "#FFD35C",
  cheek: "#FF8FB8",
  eyelid: "#9179F8",
  hand: "#8A70F7",
  outline: "#1B1640",
  tongue: "#FF7A9E",
};
