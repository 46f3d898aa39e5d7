import { parseReplayArguments } from "../../../dev/replay/parseReplayArguments";

test("reads the directory, the center and the widths", () => {
    const args = ["/frames", "--mesoscale-center=-0.04,0.11", "--derived-widths=250,500"];
    expect(parseReplayArguments(args)).toEqual({
        directory: "/frames",
        mesoscale: { center: { x: -0.04, y: 0.11 } },
        derivedWidths: [250, 500]
    });
});

test.each(["0.1", "north,west"])("throws for the center %s", (center) => {
    expect(() => parseReplayArguments([`--mesoscale-center=${center}`])).toThrow(center);
});
