"""What the rhythm network hears while it is fitted, and how its answers are scored."""

from collections.abc import Iterator

import numpy as np
from torch import Tensor
from torch.nn import functional as F

from .material import Arrays, Batch, Floats, Material
from .rhythm_network import RhythmNetwork

SHARES: dict[str, float] = {
    "real song": 33, "real song in a room": 16, "real guitar": 3.5, "real guitar in a room": 1.5,
    "real loop": 0.7, "real drums": 3, "real drums in a room": 0.5, "song": 9, "solo": 10,
    "voice": 0.5, "loop": 13, "drums": 4, "chord": 1, "non-music": 4.5,
}  # fmt: skip
DISTRACTIONS: dict[str, float] = {"non-music": 1}
BATCH_STEPS = 8200
SHORTEST_CROP_SEC = 5
SONG_SEC = 180
BEAT_WIDTH_STEPS = 1.1
TEMPO_WIDTH = 0.009


def _pulses(positions: list[float], length: int) -> Floats:
    """A bell on each position, in steps."""
    if not positions:
        return np.zeros(length, np.float32)
    places, steps = np.array(positions), np.arange(length)
    nearest = places[np.searchsorted((places[1:] + places[:-1]) / 2, steps)]
    bells: Floats = np.exp(-0.5 * ((steps - nearest) / BEAT_WIDTH_STEPS).clip(-8, 8) ** 2).astype(
        np.float32
    )
    return bells


class RhythmTask:
    def __init__(self, material: Material) -> None:
        self.material = material
        self.layout = material.layout
        self.network = RhythmNetwork(self.layout)

    def batches(self) -> Iterator[Batch]:
        return self.material.batches(self._draw_crop, BATCH_STEPS, self.layout.step_multiple)

    def inputs(self, batch: Batch) -> tuple[Tensor, ...]:
        return batch["input"], batch["seconds"]

    def _tempo_target(self, bpm: float) -> Floats:
        tempi = np.array(self.layout.tempi)
        target = np.zeros(len(tempi) + 1, np.float32)
        if bpm == 0:
            target[-1] = 1
            return target
        in_range = bpm * 2 ** (
            np.ceil(np.log2(tempi[0] / bpm)).clip(0) - np.ceil(np.log2(bpm / tempi[-1])).clip(0)
        )
        bell = np.exp(-0.5 * (np.log(tempi / in_range) / TEMPO_WIDTH).clip(-8, 8) ** 2)
        target[:-1] = bell / bell.sum()
        return target

    def _draw_crop(self) -> Arrays:
        material, random, layout = self.material, self.material.random, self.layout
        example = material.draw(SHARES)
        labels = example.labels
        speed = float(np.exp(random.uniform(-0.12, 0.12)))
        available = int((len(example.steps) - 1) / speed)
        is_whole = "loop" in example.source or "drums" in example.source
        wanted = random.uniform(SHORTEST_CROP_SEC * layout.steps_per_sec, 1.4 * layout.window_steps)
        length = min(available, layout.window_steps, available if is_whole else int(wanted))
        first = (
            0
            if is_whole or material.happens(0.1)
            else random.uniform(0, (available - length) * speed)
        )
        seconds = example.seconds / speed if is_whole else length / layout.steps_per_sec
        if length == layout.window_steps and not is_whole:
            seconds = float(random.choice([random.uniform(seconds, 50), SONG_SEC]))

        places = first + speed * np.arange(length)
        rows, shares = places.astype(int), (places % 1).astype(np.float32)[:, None]
        steps = example.steps[rows] * (1 - shares) + example.steps[rows + 1] * shares
        bands = steps[:, : layout.band_count]
        if material.happens(0.12):
            bands[:] = material.overlay(
                bands, material.draw(DISTRACTIONS).steps[:, : layout.band_count], (-24, -3)
            )
        bands[:] = bands[
            :,
            (np.arange(layout.band_count) + random.integers(-1, 2)).clip(0, layout.band_count - 1),
        ]
        bands *= material.draw_gains(layout.band_count, 8, 3)

        beats = labels.get("beats", [])
        positions = [(beat["sec"] * layout.steps_per_sec - first) / speed for beat in beats]
        downbeats = [
            place for place, beat in zip(positions, beats, strict=True) if beat["inBar"] == 1
        ]
        known = ["beats" in labels, "beats" in labels and all(beat["inBar"] for beat in beats)]
        # The tempo of the crop itself, where a band speeds up or slows down.
        inside = [place for place in positions if 0 <= place < length]
        bpm = labels.get("bpm", 0) * speed
        if len(inside) > 6:
            bpm = 60 * layout.steps_per_sec * (len(inside) - 1) / (inside[-1] - inside[0])
        return {
            "input": steps,
            "seconds": np.array(seconds, np.float32),
            "beats": np.stack([_pulses(positions, length), _pulses(downbeats, length)], 1),
            "knows_beats": np.tile(np.array(known, np.float32), (length, 1)),
            "bpm": np.array(bpm, np.float32),
            "knows_tempo": np.array("bpm" in labels, np.float32),
        }

    def losses(self, batch: Batch) -> dict[str, Tensor]:
        beats, tempi = self.network(*self.inputs(batch))
        weights = batch["knows_beats"] * (1 + batch["beats"])
        pulse = F.binary_cross_entropy_with_logits(beats, batch["beats"], weights, reduction="none")
        target = tempi.new_tensor(
            np.stack([self._tempo_target(bpm) for bpm in batch["bpm"].tolist()])
        )
        tempo = F.kl_div(tempi.log_softmax(1), target, reduction="none").sum(1)
        return {
            "beats": pulse[..., 0].mean(),
            "downbeats": 1.5 * pulse[..., 1].mean(),
            "tempo": 0.06 * (tempo * batch["knows_tempo"]).mean(),
        }
