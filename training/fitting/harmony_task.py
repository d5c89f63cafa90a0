"""What the harmony network hears while it is fitted, and how its answers are scored."""

from collections.abc import Iterator

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional as F

from .harmony_network import HarmonyNetwork
from .material import Arrays, Batch, Example, Floats, Material

SHARES: dict[str, float] = {
    "real song": 19, "real song in a room": 14, "real guitar": 4, "real guitar in a room": 2,
    "scores": 2.5, "scores in a room": 1.5, "real loop": 0.4, "real drums": 2,
    "real drums in a room": 0.5, "song": 22, "solo": 6, "voice": 1.5, "loop": 20, "drums": 2,
    "chord": 1, "non-music": 3.5,
}  # fmt: skip
DISTRACTIONS: dict[str, float] = {"real drums": 2, "drums": 1, "non-music": 2}
SONG_SHARES: dict[str, float] = {"real song": 5, "real song in a room": 3, "scores": 1, "song": 2}
BATCH_FRAMES = 1700
SHORTEST_CROP_SEC = 5
# Some labels are wrong. This chance, added to the right key's, caps their pull.
KEY_LABEL_NOISE = 0.015
# Keeps the logits of wrong keys from falling without bound, so that they can be averaged.
KEY_SMOOTHING = 0.02


def _transposed(pitches: Floats, semitones: int) -> Floats:
    bins = np.arange(pitches.shape[1]) - 2 * semitones
    return np.where((bins >= 0) & (bins < len(bins)), pitches[:, bins.clip(0, len(bins) - 1)], 0)


def _purer(pitches: Floats, exponent: float) -> Floats:
    """Weakens all but each frame's strongest partials, towards the sine waves of a synthesizer."""
    shares = pitches / (pitches.max(1, keepdims=True) + 1e-6)
    return np.asarray(pitches * shares ** (exponent - 1), np.float32)


class HarmonyTask:
    def __init__(self, material: Material) -> None:
        self.material = material
        self.layout = material.layout
        self.network = HarmonyNetwork(self.layout)
        triads = [12 * triad + root for triad in self.layout.triad_of_quality for root in range(12)]
        self.no_chord = len(triads)
        triad_of = torch.tensor([*triads, -1])
        self.same_triad = (triad_of[:, None] == triad_of).float()

    def batches(self, shares: dict[str, float] = SHARES) -> Iterator[Batch]:
        return self.material.batches(lambda: self._draw_crop(shares), BATCH_FRAMES, 2)

    def inputs(self, batch: Batch) -> tuple[Tensor, ...]:
        return batch["input"], batch["is_loop"]

    def _whole_bars(self, example: Example) -> tuple[float, float] | None:
        """Four or eight bars of a real song that start on its tonic, as a loop mostly does."""
        labels, random = example.labels, self.material.random
        lines = [beat["sec"] for beat in labels.get("beats", []) if beat["inBar"] == 1]
        bars = random.choice([4, 8])
        if len(lines) <= bars or "keys" not in labels:
            return None
        first = random.integers(len(lines) - bars)
        root = next(
            (c % 12 for a, b, c in labels.get("chords", []) if a <= lines[first] + 0.4 < b), None
        )
        return (lines[first], lines[first + bars]) if root == labels["keys"][0]["tonic"] else None

    def _draw_times(self, example: Example) -> tuple[Floats, bool]:
        """The time in the example of each frame of a crop, and whether the crop is a loop."""
        material, random = self.material, self.material.random
        frame_sec = np.exp(random.uniform(-0.18, 0.18)) / self.layout.frames_per_sec
        longest = self.layout.window_frames * frame_sec
        bars = (
            self._whole_bars(example)
            if example.source == "real song" and material.happens(0.3)
            else None
        )
        if bars or "loop" in example.source:
            start, end = bars or (0, example.seconds)
            # The tempo detector does not know every loop for one.
            is_loop = bool(bars or example.labels["isLoop"]) and material.happens(0.8)
        else:
            length = min(example.seconds, longest, random.uniform(SHORTEST_CROP_SEC, 1.5 * longest))
            start = random.uniform(0, example.seconds - length)
            end, is_loop = start + length, False
        return np.arange(start, end, frame_sec, dtype=np.float32)[
            : self.layout.window_frames
        ], is_loop

    def _draw_crop(self, shares: dict[str, float]) -> Arrays:
        material, random = self.material, self.material.random
        example = material.draw(shares)
        labels = example.labels
        times, is_loop = self._draw_times(example)
        rows = (
            np.rint(times * self.layout.frames_per_sec)
            .astype(int)
            .clip(0, len(example.pitches) - 1)
        )
        times = rows.astype(np.float32) / np.float32(self.layout.frames_per_sec)

        widest = 3 if labels.get("isPitched", True) else 9
        shifts = np.full(len(rows), random.integers(-widest, widest + 1))
        pitches = _transposed(example.pitches[rows], shifts[0])
        if "keys" in labels and len(rows) > 100 and not is_loop and material.happens(0.08):
            turn = random.integers(25, len(rows) - 25)
            shifts[turn:] += random.choice([-3, -2, -1, 1, 1, 2, 2, 3, 4])
            pitches[turn:] = _transposed(example.pitches[rows[turn:]], shifts[-1])
        if example.source in ("loop", "solo", "voice", "chord") and material.happens(0.2):
            pitches = _purer(pitches, random.uniform(1.2, 2.5))
        if material.happens(0.45 if example.source in ("song", "drums") else 0.12):
            pitches = material.overlay(pitches, material.draw(DISTRACTIONS).pitches, (-14, 2))

        chords = np.full(len(rows), -1)
        for start, end, chord in labels.get("chords", []):
            chords[np.searchsorted(times, start) : np.searchsorted(times, end)] = chord
        has_root = (chords >= 0) & (chords < self.no_chord)
        chords = np.where(has_root, chords // 12 * 12 + (chords + shifts) % 12, chords)

        keys = np.zeros((len(rows), 2, 12), np.float32)
        for key in labels.get("keys", []):
            since = np.flatnonzero(times >= key["startSec"])
            keys[since] = 0
            for mode in {"major": [0], "minor": [1], None: [0, 1]}[key["mode"]]:
                keys[since, mode, (key["tonic"] + shifts[since]) % 12] = 1

        return {
            "input": pitches * material.draw_gains(pitches.shape[1], 7, 3.5),
            "is_loop": np.array(is_loop, np.float32),
            "chords": chords.clip(0),
            "has_chord": (chords >= 0).astype(np.float32),
            "has_sevenths": np.array(not labels.get("hasLooseSevenths"), np.float32),
            "keys": keys.reshape(-1, 24),
            "has_one_key": np.array(keys.any() and (keys[0] == keys[-1]).all(), np.float32),
            "is_pitched": np.array(labels.get("isPitched", False), np.float32),
            "knows_pitched": np.array("isPitched" in labels, np.float32),
        }

    def losses(self, batch: Batch) -> dict[str, Tensor]:
        chords, keys, weights, pitchedness, _ = self.network(*self.inputs(batch))
        chances = chords.softmax(2)
        exact = chances.gather(2, batch["chords"][..., None])[..., 0]
        triad = (chances * self.same_triad[batch["chords"]]).sum(2)
        sevenths = 0.5 * batch["has_sevenths"][:, None]
        chord_loss = -(1 - sevenths) * (triad + 1e-3).log() - sevenths * (exact + 1e-3).log()

        def key_loss(logits: Tensor, right: Tensor) -> Tensor:
            logs = logits.log_softmax(-1)
            miss = -((logs.exp() * right).sum(-1) + KEY_LABEL_NOISE).log()
            return miss - KEY_SMOOTHING * logs.mean(-1)

        pooled = (keys * weights[..., None]).sum(1) / (weights.sum(1, keepdim=True) + 1e-3)
        has_one_key = batch["has_one_key"]
        frame_weights = batch["keys"].amax(2) * (1 - 0.8 * has_one_key[:, None])
        loudness = batch["input"].norm(dim=2).clamp(max=1)
        mean_pitchedness = (pitchedness * loudness).sum(1) / (loudness.sum(1) + 1e-3)
        is_pitched, knows_pitched = batch["is_pitched"], batch["knows_pitched"]
        # Music may have a drum break, but no moment of other sound may pass for music.
        false_alarms = F.softplus(pitchedness) * loudness * (knows_pitched - is_pitched)[:, None]
        return {
            "false alarms": 0.5 * false_alarms.mean(),
            "chords": (chord_loss * batch["has_chord"]).mean(),
            "key": 0.4 * (key_loss(pooled, batch["keys"][:, 0]) * has_one_key).mean(),
            "frame keys": 0.5 * (key_loss(keys, batch["keys"]) * frame_weights).mean(),
            "pitched": 0.3
            * F.binary_cross_entropy_with_logits(mean_pitchedness, is_pitched, knows_pitched),
        }

    def fit_key_by_chords(self, batch_count: int) -> None:
        """Fits the second opinion on the key, now that the chords that it hears are final."""
        second = self.network.eval().key_by_chords
        heard, labels = [], []
        with torch.no_grad():
            for _, batch in zip(range(batch_count), self.batches(SONG_SHARES), strict=False):
                chords, _, _, pitchedness, _ = self.network(*self.inputs(batch))
                has_key = batch["has_one_key"] > 0
                heard.append(second.shares(batch["input"], chords, pitchedness)[has_key])
                labels.append(batch["keys"][has_key, 0])
        shares, keys = torch.cat(heard), torch.cat(labels)
        optimizer = torch.optim.LBFGS(second.parameters(), max_iter=60)

        def loss() -> Tensor:
            optimizer.zero_grad()
            miss = -(second(shares).softmax(1) * keys).sum(1).log().mean()
            total: Tensor = miss + 0.004 * second.weight.square().sum()
            total.backward()
            return total

        optimizer.step(loss)
