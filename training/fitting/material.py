"""Reads the frames and labels that material/example.ts writes, and draws batches from them."""

import json
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import numpy as np
import torch
from numpy.typing import NDArray

Floats = NDArray[np.float32]
Arrays = dict[str, NDArray[Any]]
Batch = dict[str, torch.Tensor]

CROPS_SORTED_TOGETHER = 160


@dataclass(frozen=True)
class Layout:
    """The front end's grid, and the order of the networks' classes."""

    steps_per_sec: float
    frames_per_sec: float
    band_count: int
    step_width: int
    pitch_bins: int
    triad_of_quality: list[int]
    tempi: list[float]
    window_steps: int
    window_frames: int
    step_multiple: int


@dataclass(frozen=True)
class Example:
    source: str
    seconds: float
    steps: Floats
    pitches: Floats
    labels: dict[str, Any]


class Material:
    """Every example outside the held-out fold, by source."""

    def __init__(self, folder: Path, held_out_fold: int, seed: int) -> None:
        self.layout = Layout(**json.loads((folder / "layout").read_text()))
        self.random = np.random.default_rng(seed)
        self.by_source: dict[str, list[Example]] = {}
        for index in sorted(folder.glob("*.json")):
            values = np.asarray(np.memmap(index.with_suffix(".f32"), np.float32, "r"))
            for entry in json.loads(index.read_text()):
                if entry["fold"] == held_out_fold:
                    continue
                steps = values[slice(*entry["steps"])].reshape(-1, self.layout.step_width)
                pitches = values[slice(*entry["pitches"])].reshape(-1, self.layout.pitch_bins)
                example = Example(entry["source"], entry["seconds"], steps, pitches, entry)
                self.by_source.setdefault(example.source, []).append(example)

    def draw(self, shares: dict[str, float]) -> Example:
        sources = [source for source in shares if source in self.by_source]
        weights = np.array([shares[source] for source in sources])
        examples = self.by_source[
            sources[self.random.choice(len(sources), p=weights / weights.sum())]
        ]
        return examples[self.random.integers(len(examples))]

    def happens(self, probability: float) -> bool:
        return self.random.random() < probability

    def draw_gains(self, bins: int, curve_decibels: float, ripple_decibels: float) -> Floats:
        """A level, a smooth tone curve, and the ripple that a room gives each bin."""
        knots = self.random.normal(0, self.random.uniform(0, curve_decibels), 7)
        curve = np.interp(np.linspace(0, 6, bins), np.arange(7), knots)
        ripple = self.random.normal(0, self.random.uniform(0, ripple_decibels), bins)
        gains: Floats = (10 ** ((self.random.normal(-1, 3) + curve + ripple) / 20)).astype(
            np.float32
        )
        return gains

    def overlay(self, amplitudes: Floats, other: Floats, decibels: tuple[float, float]) -> Floats:
        """Adds `other`, looped from any point. Unrelated sounds add in power."""
        rows = (self.random.integers(len(other)) + np.arange(len(amplitudes))) % len(other)
        gain = np.float32(10 ** (self.random.uniform(*decibels) / 20))
        mixed: Floats = np.hypot(amplitudes, gain * other[rows]) / np.hypot(np.float32(1), gain / 2)
        return mixed

    def batches(self, draw_crop: Callable[[], Arrays], rows: int, multiple: int) -> Iterator[Batch]:
        """Batches of about `rows` rows. Crops of like length go together, padded with silence."""
        while True:
            crops = sorted((draw_crop() for _ in range(CROPS_SORTED_TOGETHER)), key=_length)
            groups: list[list[Arrays]] = [[]]
            for crop in crops:
                if (len(groups[-1]) + 1) * _length(crop) > rows:
                    groups.append([])
                groups[-1].append(crop)
            for index in self.random.permutation(len(groups)):
                yield _stack(groups[index], multiple)


def _length(crop: Arrays) -> int:
    return len(crop["input"])


def _stack(crops: list[Arrays], multiple: int) -> Batch:
    length = -(-_length(crops[-1]) // multiple) * multiple

    def padded(values: NDArray[Any]) -> NDArray[Any]:
        if values.ndim == 0:
            return values
        result = np.zeros((length, *values.shape[1:]), values.dtype)
        result[: len(values)] = values
        return result

    return {
        name: torch.from_numpy(np.stack([padded(crop[name]) for crop in crops]))
        for name in crops[0]
    }
